export { ReviewScreen as default } from '../../features/moderation/review-screen';
