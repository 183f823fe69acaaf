import '@expo/metro-runtime';
import './workbench.css';

import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { SECOND_MS } from '@/lib/time/units';
import { Root } from '@/root';

import { browserBoundaries } from './browser/boundaries';
import { browserFiles } from './browser/files';
import { BrowserMap } from './browser/map';
import { browserStorage } from './browser/storage';
import { Panel } from './panel';
import { standInPhone } from './stand-ins/phone';

async function start(): Promise<void> {
  const boundaries = await browserBoundaries();
  const phone = standInPhone(await browserStorage(), boundaries, Date.now());
  phone.inForeground = true;
  phone.language = navigator.language.startsWith('ja') ? 'ja' : 'en';
  phone.location.access.permission = 'undetermined';
  setInterval(() => (phone.time += SECOND_MS), SECOND_MS);

  const services = { ...phone, files: browserFiles() };
  registerRootComponent(() => <Root services={services} MapSurface={BrowserMap} />);

  const besideTheApp = document.documentElement.appendChild(document.createElement('aside'));
  createRoot(besideTheApp).render(<Panel phone={phone} rough={boundaries.rough} />);
}

void start();
