export { DrawnMap as MapPicture } from './DrawnMap';
