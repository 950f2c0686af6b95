import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

export function extractText(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) =>
      isValidElement<PropsWithChildren>(child) ? extractText(child.props.children) : String(child),
    )
    .join('');
}
