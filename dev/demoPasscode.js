// The passcode that the dev panel and the browser tests set. CommonJS, because Node scripts read it too.

exports.DEMO_PASSCODE = '258036';
