import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { applyScenarios } from './scenarios/applyScenarios';
import { seedSampleProjects } from './samples/seedSampleProjects';
import { createBrowserDevice } from './standIns/createBrowserDevice';

const HAS_LAUNCHED_KEY = 'hasLaunched';

export async function startPreview(query: URLSearchParams): Promise<void> {
  const browserDevice = await createBrowserDevice();

  if (localStorage.getItem(HAS_LAUNCHED_KEY) === null) {
    if (query.get('samples') !== '0') await seedSampleProjects(browserDevice);
    localStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  }

  const device = await applyScenarios(browserDevice, query.getAll('fake'));
  AppRegistry.registerComponent('Chalkover', () => () => <App device={device} />);
  AppRegistry.runApplication('Chalkover', { rootTag: document.getElementById('root') } as never);
}
