import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { isWiderThanPhone, showPhoneFrame } from './browser/phoneFrame';
import { DevApp } from './DevApp';

if (Platform.OS === 'web' && isWiderThanPhone()) showPhoneFrame();
else registerRootComponent(DevApp);
