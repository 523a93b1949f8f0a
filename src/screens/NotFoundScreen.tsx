import { Missing } from '@/components/app/Missing';

export function NotFoundScreen() {
  return <Missing what="page" />;
}
