<!doctype html>
<title>Work Permit</title>
