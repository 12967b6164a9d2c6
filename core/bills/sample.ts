import type { Story } from '@/core/sample/story';

export function billSample(story: Story): void {}
