import type { MigrationBundle } from '../migrate';

declare const bundle: MigrationBundle;
export default bundle;
