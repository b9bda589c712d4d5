// Hermes has no secure random source. This import installs one, so it must precede uuid.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {createAppConfig, createNativeServices} from './src/platform/native';

const services = createNativeServices();
const config = createAppConfig();

function Root() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
