export {auth} from './auth';
export {common} from './common';
export {errors, fieldErrors} from './errors';
export {members} from './members';
export {projects} from './projects';
export {settings} from './settings';
export {sync} from './sync';
