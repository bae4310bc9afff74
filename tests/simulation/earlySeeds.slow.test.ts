import { testSeeds } from './seeds';

testSeeds(5, 50);
