// This comes first, since it must run before any schema is declared.
import './adapters/schemaSettings';
import { registerRootComponent } from 'expo';
import { devicePorts } from './adapters';
import { keepOfflineCopy } from './adapters/offlineCopy';
import { readServerUrl } from './adapters/serverUrl';
import { createApp } from './createApp';

keepOfflineCopy();
registerRootComponent(createApp(devicePorts(readServerUrl())));
