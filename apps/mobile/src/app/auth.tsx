/** Where the sign-in form returns to in a browser. The root finishes the sign-in and moves on. */
export default function AuthRoute() {
  return null;
}
