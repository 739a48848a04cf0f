export { LiveRaceScreen as default } from '@/features/liveRace/LiveRaceScreen';
