import type { Story } from '@/core/sample/story';

export function rothSample(story: Story): void {}
