import { checkBundles } from './native/checkBundles';
import { checkPermissions } from './native/checkPermissions';
import { checkVideoModule } from './native/checkVideoModule';

checkBundles();
checkPermissions();
checkVideoModule();
