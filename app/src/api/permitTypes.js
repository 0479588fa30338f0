import resource from './resource';

export default resource('/permit-types');
