export const deviceModel = () => "iPhone"
