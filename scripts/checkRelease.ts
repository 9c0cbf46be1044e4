import { checkAutolinking } from './release/checkAutolinking';
import { checkBundles } from './release/checkBundles';
import { checkPermissions } from './release/checkPermissions';

const violations = [...checkPermissions(), ...checkAutolinking(), ...checkBundles('dist')];

violations.forEach((violation) => console.error(violation));
process.exitCode = violations.length > 0 ? 1 : 0;
