// Lets a worker thread load TypeScript when the server runs from source.
import { register } from 'tsx/esm/api';

register();
