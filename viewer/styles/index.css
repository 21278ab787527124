/* The build defines the --color, --radius and --font properties from src/constants/tokens.json. */
@import './fonts.css';
@import './base.css';
@import './messages.css';
@import './pass.css';
@import './zoom.css';
