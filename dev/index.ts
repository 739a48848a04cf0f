import '@expo/metro-runtime';

import { registerApp } from '@/bootstrap/registerApp';

import { createPreviewServices } from './createPreviewServices';

registerApp(createPreviewServices(new URLSearchParams(window.location.search)));
