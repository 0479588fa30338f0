import resource from './resource';

export default resource('/areas');
