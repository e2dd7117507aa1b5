import { desk } from './desk';
import { directory } from './directory';
import { programme } from './programme';
import { shell } from './shell';

export const enOffice = { shell, directory, programme, desk };
