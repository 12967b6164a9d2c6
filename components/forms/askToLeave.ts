import { confirm } from '@/components/ui/Confirm';

export const askToLeave = (): Promise<boolean> =>
  confirm({
    title: 'Leave without saving?',
    body: 'What you entered here will be lost.',
    yes: 'Leave',
    no: 'Keep editing',
    danger: true,
  });
