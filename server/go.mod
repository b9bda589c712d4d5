module tramo/server

go 1.26
