export {common} from './common';
export {errors, fieldErrors} from './errors';
