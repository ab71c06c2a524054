export { DiagramScreen as default } from '@/components/diagram/diagram-screen';
