export { DOUBLE_TAP_MS } from '../utils/double-tap.util';
