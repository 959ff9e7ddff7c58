export { PlainMap as MapSurface } from './PlainMap';
