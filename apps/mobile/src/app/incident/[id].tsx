export { IncidentDetailScreen as default } from '../../features/incident-detail/incident-detail-screen';
