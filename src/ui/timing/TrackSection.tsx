export { TrackSection } from '../tracks/TrackSection';
