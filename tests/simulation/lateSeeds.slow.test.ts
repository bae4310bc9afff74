import { testSeeds } from './seeds';

testSeeds(76, 150);
