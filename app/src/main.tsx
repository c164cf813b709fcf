import { registerRootComponent } from 'expo';
import { devicePorts } from './adapters';
import { readServerUrl } from './adapters/serverUrl';
import { createApp } from './createApp';

registerRootComponent(createApp(devicePorts(readServerUrl())));
