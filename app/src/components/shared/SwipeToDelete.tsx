export { default as SwipeToDelete } from './SwipeRow';
