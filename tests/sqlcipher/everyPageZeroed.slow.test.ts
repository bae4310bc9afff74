import { sweep } from '../storage/damage/sweep';

sweep('main', 'zeros');
sweep('copy', 'zeros');
