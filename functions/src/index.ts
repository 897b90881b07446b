export {createCode} from './createCode';
export {issueToken} from './issueToken';
export {resolveCode} from './resolveCode';
export {sweep} from './sweep';
