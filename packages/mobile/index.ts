import { registerRootComponent } from 'expo';
import { createApp, deviceServices } from './src';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the API base URL at build time.');

registerRootComponent(createApp({ ...deviceServices, apiUrl }));
