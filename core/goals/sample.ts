import type { Story } from '@/core/sample/story';

export function goalSample(story: Story): void {}
