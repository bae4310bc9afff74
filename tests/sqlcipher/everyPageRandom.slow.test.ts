import { sweep } from '../storage/damage/sweep';

sweep('main', 'random bytes');
sweep('copy', 'random bytes');
