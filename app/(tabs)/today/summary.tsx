export { ProgramSummaryScreen as default } from '@/components/program/ProgramSummaryScreen';
