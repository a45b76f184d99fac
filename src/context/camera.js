export { createCamera } from '../platform/camera';
