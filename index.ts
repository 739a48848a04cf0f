import { registerApp } from '@/bootstrap/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

registerApp(createDeviceServices());
