export { AthleteScreen as default } from '@/features/athlete/AthleteScreen';
