import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { createNativeDevice } from '@/native/createNativeDevice';
import { name as appName } from './app.json';

const device = createNativeDevice();

AppRegistry.registerComponent(appName, () => () => <App device={device} />);
