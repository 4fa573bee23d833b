import { registerRootComponent } from 'expo';
import App from '../../App';
import createBrowserAdapters from './adapters/createBrowserAdapters';
import emulateListLayout from './emulateListLayout';
import installPolyfills from './installPolyfills';
import './preview.css';

// Browser tests pass api_port because one exported bundle serves several API instances.
const apiPort =
  new URLSearchParams(location.search).get('api_port') ?? process.env.EXPO_PUBLIC_API_PORT;
const apiUrl = `http://${location.hostname}:${apiPort}`;

installPolyfills();
emulateListLayout();

createBrowserAdapters().then((platformAdapters) => {
  registerRootComponent(() => <App platformAdapters={platformAdapters} apiUrl={apiUrl} />);
});
