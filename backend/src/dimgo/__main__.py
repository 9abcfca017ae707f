from dimgo.cli import cli

cli(prog_name="dimgo")
