import { registerRootComponent } from 'expo';
import { DevRoot } from './entry/dev-root';

registerRootComponent(DevRoot);
