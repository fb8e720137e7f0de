import type { ReactNode } from 'react';

export const TitleSearchLink: (props: { query: string }) => ReactNode = () => null;
