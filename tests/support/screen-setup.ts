import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
