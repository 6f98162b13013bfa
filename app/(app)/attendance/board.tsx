export { BoardScreen as default } from '@/domains/attendance/board/BoardScreen';
