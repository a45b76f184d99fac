// A browser runs nothing of the app's once its page has closed.
