import { writeIndex } from './compile.ts';

writeIndex();
