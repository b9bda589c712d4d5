export {auth} from './auth';
export {common} from './common';
export {errors, fieldErrors} from './errors';
export {form} from './form';
export {members} from './members';
export {photos} from './photos';
export {projects} from './projects';
export {settings} from './settings';
export {sync} from './sync';
