// On Node 20, `--import tsx` skips worker threads. Importing this file registers tsx in them too.
import { register } from 'tsx/esm/api';

register();
