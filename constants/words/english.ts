import en from '../languages/en.json';
import { createWords, type Words } from './translator';

/** The office's commands use this alone, so the server carries no other language. */
export const english: Words = createWords('en', en);
