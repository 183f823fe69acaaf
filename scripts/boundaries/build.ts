import { ensureBoundaries } from './ensure';

ensureBoundaries().then(
  () => console.log('The boundaries in assets/boundaries are up to date.'),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
