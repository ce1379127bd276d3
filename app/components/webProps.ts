interface WebProps {
  'aria-level'?: number;
  'aria-invalid'?: boolean;
  inert?: boolean;
}

/** Accessibility props that only React Native's web renderer knows. Phones ignore them. */
export const webProps = (props: WebProps): object => props;
